import pytest

from watchfloor.data_files import read_csv, read_toml


def test_csv_with_a_byte_order_mark_and_crlf_is_read(tmp_path):
    path = tmp_path / "sources.csv"
    path.write_bytes("id,name\r\nwire,Dépêche\r\n".encode("utf-8-sig"))

    assert read_csv(path) == [{"id": "wire", "name": "Dépêche"}]


def test_toml_with_a_byte_order_mark_and_crlf_is_read(tmp_path):
    path = tmp_path / "terms.toml"
    path.write_bytes('name = "Türkiye"\r\n'.encode("utf-8-sig"))

    assert read_toml(path) == {"name": "Türkiye"}


def test_toml_error_names_the_file_and_line(tmp_path):
    path = tmp_path / "terms.toml"
    path.write_text("name = Chad\n")

    with pytest.raises(ValueError, match=r"terms\.toml: .*line 1"):
        read_toml(path)
