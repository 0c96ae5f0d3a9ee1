"""What a damaged customers file does to the stored customers, through the real importer."""

import pytest

from routebook.customers.models import Customer
from routebook.erp.exchange import run_import
from routebook.erp.models import HeldSnapshot

pytestmark = pytest.mark.django_db

HEADER = "id,code,name,creditLimit\n"
LINES = [f"C{number},{number},Bar {number},1000\n" for number in range(10, 15)]
CONTENT = HEADER + "".join(LINES)
ALL_IDS = ["C10", "C11", "C12", "C13", "C14"]


@pytest.fixture
def import_customers(exchange):
    def export_and_import(content, row_count):
        exchange.export_table("customers", content, row_count)
        return run_import()

    export_and_import(CONTENT, 5)
    return export_and_import


def list_customers(field_name="id"):
    customers = Customer.objects.filter(deleted=False).order_by("id")
    return list(customers.values_list(field_name, flat=True))


def test_a_file_cut_at_a_line_end_changes_nothing(import_customers):
    run = import_customers(HEADER + "".join(LINES[:4]).replace("Bar", "Inn"), 5)

    assert "customers.csv: the file has 4 rows, but manifest.csv says 5" in run.error
    assert list_customers("name") == ["Bar 10", "Bar 11", "Bar 12", "Bar 13", "Bar 14"]


@pytest.mark.parametrize("row_count", [5, ""])
def test_a_file_cut_at_any_byte_deletes_nothing(import_customers, row_count):
    last_line = range(len(CONTENT) - len(LINES[-1]) - 1, len(CONTENT))
    for length in [0, 5, len(HEADER), *last_line]:
        import_customers(CONTENT[:length], row_count)

        assert list_customers() == ALL_IDS, length
        assert not HeldSnapshot.objects.exists(), length


def test_a_complete_file_deletes_the_rows_that_it_lacks(import_customers):
    import_customers(HEADER + "".join(LINES[:4]), 4)

    assert list_customers() == ["C10", "C11", "C12", "C13"]


def test_a_complete_file_that_lacks_most_rows_is_held(import_customers):
    import_customers(HEADER + LINES[0], 1)

    assert list_customers() == ALL_IDS
    assert HeldSnapshot.objects.get().rows.count() == 4


@pytest.mark.parametrize(
    "bad_line",
    [
        "C11,11,Inn 11,plenty\n",
        "C11,11,,1000\n",
        "C11,11,Inn, Ltd,1000\n",
        "C11,11\n",
        'C11,11,"Inn 11,1000\n',
        'C11,11,"The "Inn"",1000\n',
        '"C11,11,Inn 11,1000\n',
    ],
)
def test_a_bad_row_skips_only_that_row(import_customers, bad_line):
    run = import_customers(CONTENT.replace(LINES[1], bad_line).replace("Bar", "Inn"), 5)

    assert list_customers("name") == ["Inn 10", "Bar 11", "Inn 12", "Inn 13", "Inn 14"]
    assert run.row_errors.get().source.startswith("customers.csv, line 3")


def test_an_unquoted_line_break_skips_only_that_row(import_customers):
    import_customers(CONTENT.replace("Bar 11", "Bar\n11").replace("Bar", "Inn"), 5)

    assert list_customers("name") == ["Inn 10", "Bar 11", "Inn 12", "Inn 13", "Inn 14"]


def test_a_cut_file_deletes_nothing_when_a_split_row_makes_up_its_count(import_customers):
    import_customers(HEADER + "".join(LINES[:4]).replace("Bar 11", "Bar\n11"), 5)

    assert list_customers() == ALL_IDS


def test_a_bad_row_with_a_readable_key_does_not_stop_a_deletion(import_customers):
    import_customers(HEADER + "".join(LINES[:4]).replace("Bar 11", "Bar, Ltd"), 4)

    assert list_customers() == ["C10", "C11", "C12", "C13"]


@pytest.mark.parametrize("bad_line", ["Bar, Ltd,C10,10\n", "Bar,,10\n", 'Bar,"1,2E+11",10\n'])
def test_a_bad_row_without_a_readable_key_stops_every_deletion(import_customers, bad_line):
    import_customers(f"name,id,code\n{bad_line}Bar,C11,11\nBar,C12,12\nBar,C13,13\n", 4)

    assert list_customers() == ALL_IDS
