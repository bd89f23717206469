# pytest.ini makes this the root directory, so pytest does not discover server/conftest.py by itself.
pytest_plugins = ["conftest"]
