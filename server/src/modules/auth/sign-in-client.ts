import type { Request } from "express";
import ipaddr from "ipaddr.js";
import { hashText } from "../../utils/hash.ts";

/** The usual allocation to one subscriber, who can send from any address in it. */
const IPV6_PREFIX_LENGTH = 56;

/** Who asks for or submits a code. */
export interface SignInClient {
  email: string;
  /** Empty when the request has no `deviceId`. */
  deviceHash: string;
  /** An IPv4 address, or an IPv6 prefix. */
  network: string;
}

function getNetwork(ipAddress: string | undefined): string {
  // The address is undefined after a disconnect, and a proxy can forward any text.
  if (ipAddress === undefined || !ipaddr.isValid(ipAddress)) {
    return "unknown";
  }

  const address = ipaddr.process(ipAddress);
  return address.kind() === "ipv4"
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(
        `${address}/${IPV6_PREFIX_LENGTH}`,
      ).toString();
}

export function getSignInClient(
  request: Request,
  { email, deviceId }: { email: string; deviceId?: string },
): SignInClient {
  return {
    email,
    deviceHash: deviceId === undefined ? "" : hashText(deviceId),
    network: getNetwork(request.ip),
  };
}
