import socket

LOOPBACK_HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0
