import socket

HOST = "127.0.0.1"

issued_ports = set()


def find_free_port():
    """Never return a port twice: an earlier one is still free until its server has started."""
    while True:
        with socket.create_server((HOST, 0)) as server:
            port = server.getsockname()[1]
        if port not in issued_ports:
            issued_ports.add(port)
            return port


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0
