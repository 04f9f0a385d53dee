from zipfile import ZipFile


def list_files(directory):
    return sorted(path for path in directory.rglob("*") if path.is_file())


def write_zip(path, entries):
    with ZipFile(path, "w") as zip_file:
        for name, content in entries.items():
            zip_file.writestr(name, content)
    return path


def read_zip(path):
    with ZipFile(path) as zip_file:
        return {name: zip_file.read(name) for name in zip_file.namelist()}
