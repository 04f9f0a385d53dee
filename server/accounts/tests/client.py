from tests import factories


def sign_in(code, client=None, **fields):
    client = client or factories.create_client()
    return client.post("/auth", {"code": code, "deviceName": "Pixel 8"} | fields)
