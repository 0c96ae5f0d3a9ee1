import pytest
from hypothesis import given
from hypothesis import strategies as st

from routebook.erp.connectors.csv_files.records import read_records
from routebook.erp.errors import ErpResponseError
from tests.erp.csv_exchange.exports import format_csv

ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"]
NAMES = ["Café", "Müller", "Peña", "5 €", "É", "São João", "O\u2019Brien", "Œuf", "Nº 1", "Bar"]


def read_routes(exchange, content):
    rows, errors = exchange.read_table("routes", content)
    assert errors == []
    return [(row.id, row.name) for row in rows]


@pytest.mark.parametrize("encoding", ENCODINGS)
@pytest.mark.parametrize("name", NAMES)
def test_decodes_a_file_of_one_row(exchange, encoding, name):
    assert read_routes(exchange, f"id;name\r\n1;{name}\r\n".encode(encoding)) == [("1", name)]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_decodes_a_file_whose_first_accent_comes_late(exchange, encoding):
    content = "id,name\n" + f"1,{'a' * 250}\n" * 1500 + "2,Peña\n"

    assert read_routes(exchange, content.encode(encoding))[-1] == ("2", "Peña")


@pytest.mark.parametrize("row_id", ["1", "12", "123"])
def test_decodes_utf_8_when_the_sample_ends_inside_a_character(exchange, row_id):
    content = f"id,name\n{row_id},a\n" + f"2,{'€' * 250}\n" * 400

    assert read_routes(exchange, content)[-1] == ("2", "€" * 250)


def test_decodes_another_encoding_when_the_setting_names_it(exchange, settings):
    settings.ERP_CSV_ENCODINGS = ["windows-1250"]

    assert read_routes(exchange, "id,name\n1,Łódź\n".encode("cp1250")) == [("1", "Łódź")]


def test_skips_only_the_row_that_the_configured_encoding_cannot_decode(exchange, settings):
    settings.ERP_CSV_ENCODINGS = ["utf-8"]

    rows, errors = exchange.read_table("routes", b"\xef\xbb\xbfid,name\n1,Pe\xf1a\n2,Bar\n")

    assert [row.id for row in rows] == ["2"]
    assert errors[0].startswith("routes.csv, line 2, column name: 'Pe\ufffda' has an undecodable")


@pytest.mark.parametrize(
    "content",
    [
        "id;name\r\n007;Café, north\r\n",
        "id\tname\n007\tCafé, north",
        'id,name\r007,"Café, north"\r',
        '"id", "name"\n"007", "Café, north"\n',
        " NAME ; Id \n Café, north ; 007 \n",
        "Routes, all sellers\n# Exported 11/01/2027\n;\nid;name\n007;Café, north\n",
        "sep=;\nid;name\n007;Café, north\n",
        "id;name\n\n;\n   \n007;Café, north\n;\n\x1a",
        "id;name;\n007;Café, north\n",
        "id;Length, km;name\n007;1,5;Café, north\n",
        'id;name\n="007";Café, north\n',
        "id;name\n007;Cafe\u0301,\xa0north\0\0\n",
    ],
)
def test_reads_every_layout_as_the_same_row(exchange, content):
    assert read_routes(exchange, content) == [("007", "Café, north")]


def test_matches_a_header_that_is_written_as_words(exchange):
    rows, _ = exchange.read_table("routes", "ID,Name,Seller code\n1,North,S1\n")

    assert rows[0].seller_code == "S1"


def test_reads_an_empty_file_as_no_rows(exchange):
    assert read_routes(exchange, "") == []


def test_counts_title_lines_and_quoted_line_breaks_in_line_numbers(exchange):
    _, errors = exchange.read_table("routes", 'Routes\n\nid,Name\n1,"North\ncoast"\n2,\n')

    assert errors == ["routes.csv, line 6, column Name: A value is required."]


def test_recovers_the_rows_between_two_stray_quotes(exchange):
    rows, errors = exchange.read_table("routes", 'id,name\n1,"North\n2,South\n3,"East\n4,West\n')

    assert [row.id for row in rows] == ["2", "4"]
    assert [error.split(":")[0] for error in errors] == ["routes.csv, line 2", "routes.csv, line 4"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("id,title\n1,North\n", "has the columns name. Add them, or map them"),
        ("id,name,NAME\n1,a,b\n", "line 1 has the column 'NAME' twice"),
        (b"PK\x03\x04" + bytes(range(256)), "the file is not text"),
        pytest.param("id,name\n" + "x" * 2**20, "line 2 exceeds the limit", id="long line"),
    ],
)
def test_names_the_cause_when_a_file_is_unreadable(exchange, content, expected_message):
    with pytest.raises(ErpResponseError, match=expected_message):
        exchange.read_table("routes", content)


@given(st.lists(st.text(' a,;\t"\n', max_size=8), max_size=6), st.sampled_from(",;\t"))
def test_reads_back_whatever_a_csv_writer_wrote(texts, delimiter):
    rows = [{"id": str(index), "name": f"a{text}"} for index, text in enumerate(texts)]
    lines = format_csv(rows, delimiter).splitlines(keepends=True)[1:]

    records = read_records(enumerate(lines), delimiter, range(2, 3))

    assert [record.cells for record in records] == [list(row.values()) for row in rows]


def test_reads_a_currency_in_lower_case(exchange):
    rows, _ = exchange.read_table("company", "name,currency\nCosta Verde,eur\n")

    assert rows[0].currency == "EUR"
