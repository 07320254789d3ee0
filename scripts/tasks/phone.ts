import os from 'node:os';
import '../build.ts';
import { runCommand, runExpo } from '../tools.ts';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|vEthernet|utun|tun)/;

function addressOnLocalNetwork(): string | undefined {
  return Object.entries(os.networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const { HOST } = process.env;
const address = HOST && HOST !== '0.0.0.0' ? HOST : addressOnLocalNetwork();
if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST to this computer's address");
  process.exit(1);
}
process.env.HOST = address;
const url = `http://${address}:${process.env.PORT || 3000}`;

await runCommand('demo');
console.log(`\nOn a phone on this network, scan the code below with Expo Go, or open ${url} in its browser.`);
console.log("If the phone cannot reach it, set HOST to this computer's address on that network.\n");

// Expo takes the keyboard, Ctrl+C included, so its end has to stop the demo.
await runExpo(['start', '--go'], { API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: address }).catch((error: Error) =>
  console.error(error.message),
);
process.emit('SIGTERM');
