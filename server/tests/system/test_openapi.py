import subprocess
import sys

from dev.config import ADMIN_TOKEN
from watchfloor.enums import Region, Threat
from watchfloor.tension.tasks import refresh_tension


def test_no_generated_request_causes_a_server_error_or_an_undocumented_body(
    start_api, create_item, context, grant_pro, install_id, pytestconfig, tmp_path
):
    for region in Region:
        create_item(region=region, threat=Threat.CRITICAL, countries=["RU", "UA"])
    refresh_tension(context)
    # A caller that is both a Pro install and the operator reaches every handler.
    grant_pro(install_id)
    _, http_client = start_api()
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", pytestconfig.rootpath / "openapi.json"),
        f"--url={http_client.base_url}",
        f"--header=X-Install-Id: {install_id}",
        f"--header=Authorization: Bearer {ADMIN_TOKEN}",
        "--checks=not_a_server_error,response_schema_conformance",
        "--phases=coverage,fuzzing",
        "--max-examples=15",
        "--seed=1",
    ]

    assert subprocess.run(command, cwd=tmp_path).returncode == 0
