"""The party and product category trees named "Routebook", which hold what Tryton lacks."""

from collections import defaultdict

from routebook.erp.connectors.tryton.client import Record, TrytonClient

ROOT_NAME = "Routebook"


class CategoryTree:
    """Active categories by branch, a branch being a direct child of the root."""

    def __init__(self, categories: list[Record]) -> None:
        # Covers the other trees too, since accounting categories decide the products' taxes.
        self.fingerprint = categories
        self._children: dict[int | None, list[Record]] = defaultdict(list)
        for category in categories:
            self._children[category["parent"]].append(category)
        self.root = self._find_child(None, ROOT_NAME)

    def get_children(self, category: Record | None) -> list[Record]:
        return self._children[category["id"]] if category else []

    def find_branch(self, name: str) -> Record | None:
        return self._find_child(self.root["id"], name) if self.root else None

    def get_names(self, branch_name: str) -> dict[int, str]:
        """Return the names of the branch's direct children, by id."""
        children = self.get_children(self.find_branch(branch_name))
        return {category["id"]: category["name"] for category in children}

    def list_descendants(self, category: Record | None) -> list[Record]:
        return [
            descendant
            for child in self.get_children(category)
            for descendant in (child, *self.list_descendants(child))
        ]

    def _find_child(self, parent_id: int | None, name: str) -> Record | None:
        for category in self._children[parent_id]:
            if category["name"].casefold() == name.casefold():
                return category
        return None


def fetch_category_tree(client: TrytonClient, model: str) -> CategoryTree:
    return CategoryTree(client.search(model, [], ["name", "parent", "last_modified_at"]))
