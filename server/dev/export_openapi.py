"""Write server/openapi.json: `python -m dev.export_openapi`."""

import json

from dev.app import create_dev_app
from dev.settings import SERVER_DIRECTORY, DevSettings

if __name__ == "__main__":
    document = create_dev_app(DevSettings()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")
