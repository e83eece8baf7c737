"""Host name resolution, and the policy that decides which addresses may be contacted."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, ip_address

IpAddress = IPv4Address | IPv6Address
AddressPolicy = Callable[[IpAddress, int], bool]
Resolver = Callable[[str], Awaitable[list[IpAddress]]]


def is_public_address(address: IpAddress, port: int) -> bool:
    """Allow a globally routable unicast address, on any port."""
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        address = address.ipv4_mapped or address.sixtofour or address
    return address.is_global and not (address.is_multicast or address.is_reserved)


async def resolve_host(host: str) -> list[IpAddress]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]
