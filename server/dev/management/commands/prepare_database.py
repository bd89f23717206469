import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg.sql import SQL, Identifier

from dev.demo_data import seed_demo_data
from dev.demo_data.accounts import TEST_LOGINS


class Command(BaseCommand):
    help = "Creates the development database if it is missing, migrates it and seeds the demo data."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *, recreate: bool, **options: object) -> None:
        try:
            create_database(connection.settings_dict["NAME"], recreate=recreate)
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f"Start PostgreSQL, and set DATABASE_URL in .env to a role that can create databases ({reason})"
            ) from error
        call_command("migrate", verbosity=0)
        seed_demo_data()

        self.stdout.write("Test logins (enter one in the app; its sign-in code is printed here):")
        for login in TEST_LOGINS:
            self.stdout.write(f"  {login.email:<20}{login.display_name} ({login.home_language.label})")


def create_database(name: str, *, recreate: bool) -> None:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True) as server:
        if recreate:
            server.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))
