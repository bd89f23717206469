"""Serves the API for the Playwright tests, from a new database and empty media and mail directories."""

import argparse
import os
import shutil

import uvicorn
from django.core.management import execute_from_command_line

from dev import e2e_settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port

    os.environ["DJANGO_SETTINGS_MODULE"] = e2e_settings.__name__
    for directory in (e2e_settings.MEDIA_ROOT, e2e_settings.EMAIL_FILE_PATH):
        shutil.rmtree(directory, ignore_errors=True)
        directory.mkdir(parents=True)
    execute_from_command_line(["manage.py", "prepare_database", "--recreate"])
    uvicorn.run("dev.asgi:application", port=port, lifespan="off", log_level="warning")


if __name__ == "__main__":
    main()
