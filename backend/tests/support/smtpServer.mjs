// An SMTP server on loopback. Prints its port, then one line of JSON per message.
// Arguments: "none", or "starttls" or "tls" and a PEM file with the key and the certificate.
import { readFileSync } from "node:fs";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

const [security, pemPath] = process.argv.slice(2);
const pem = pemPath && readFileSync(pemPath);

const server = new SMTPServer({
  secure: security === "tls",
  ...(pem ? { key: pem, cert: pem } : { disabledCommands: ["STARTTLS"] }),
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    if (password === "smtp password") callback(null, { user: username });
    else callback(new Error("Invalid password"));
  },
  async onData(stream, { envelope, secure }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    console.log(JSON.stringify({ recipients, isEncrypted: secure, content: await text(stream) }));
    callback();
  },
});

server.listen(0, "127.0.0.1", () => console.log(String(server.server.address().port)));
