// An SMTP server without TLS on loopback. Prints its port, then one line of JSON per message.
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

const server = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    if (password === "smtp password") callback(null, { user: username });
    else callback(new Error("Invalid password"));
  },
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    console.log(JSON.stringify({ recipients, content: await text(stream) }));
    callback();
  },
});

server.listen(0, "127.0.0.1", () => console.log(String(server.server.address().port)));
