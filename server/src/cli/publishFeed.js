import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {PublisherState, publishFeed} from '../publisher/publishFeed.js';

const RTP_ADDRESS = '127.0.0.1';
const DEFAULT_RTP_PORT = 5004;
const INPUT_TIMEOUT_MS = 2000;

const USAGE = `Usage: npm run feed:publish -- --url WHIP_URL [options]

Receives Opus RTP on ${RTP_ADDRESS} and publishes it to a program feed, reconnecting by itself.

  --url WHIP_URL          https://SERVER/whip/CHANNEL_ID, as the console shows it
  --token TOKEN           The feed's ingest token. Default: the INGEST_TOKEN environment
                          variable, which other users of this machine cannot read
  --port PORT             UDP port for the encoder's RTP. Default: ${DEFAULT_RTP_PORT}

Example encoder:
  ffmpeg -i program.wav -vn -af aresample=48000,asetnsamples=960,arealtime \\
    -ac 1 -c:a libopus -b:a 64k -f rtp rtp://${RTP_ADDRESS}:${DEFAULT_RTP_PORT}`;

const optionsSchema = z.object({
  url: z.url({
    protocol: /^https?$/,
    error:
      '--url must be an address such as https://SERVER/whip/CHANNEL_ID (see --help)',
  }),
  token: z
    .string({
      error: "INGEST_TOKEN or --token must be set to the feed's ingest token",
    })
    .trim()
    .regex(/^[!-~]+$/),
  port: z.coerce
    .number({error: '--port must be a number from 1 to 65535'})
    .int()
    .min(1)
    .max(65535)
    .default(DEFAULT_RTP_PORT),
});

/** Returns a function that prints a status line whenever it differs from the previous one. */
function createStatusPrinter() {
  let previousStatus;
  return status => {
    if (status !== previousStatus) {
      previousStatus = status;
      console.log(`${new Date().toISOString()} ${status}`);
    }
  };
}

async function bindRtpSocket(port) {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(port, RTP_ADDRESS), 'listening');
  } catch (error) {
    throw new Error(
      `Cannot receive on --port ${port} (${error.code}). Each feed needs a port of its own`,
    );
  }
  return socket;
}

async function runPublisher(options) {
  const socket = await bindRtpSocket(options.port);
  const printInputStatus = createStatusPrinter();
  const printServerStatus = createStatusPrinter();
  const printWaiting = () =>
    printInputStatus(
      `Waiting for Opus RTP on rtp://${RTP_ADDRESS}:${options.port}`,
    );
  printWaiting();
  const inputTimer = setInterval(printWaiting, INPUT_TIMEOUT_MS);
  let publisher;
  try {
    await new Promise((resolve, reject) => {
      process.once('SIGINT', resolve).once('SIGTERM', resolve);
      publisher = publishFeed({
        whipUrl: options.url,
        token: options.token,
        onStateChange(state, error) {
          if (state === PublisherState.REFUSED) {
            reject(new Error(`The server refused the feed: ${error.message}`));
          } else {
            printServerStatus(
              error ? `${error.message}; retrying` : 'Connected to the server',
            );
          }
        },
      });
      socket.on('message', packet => {
        inputTimer.refresh();
        printInputStatus(
          publisher.sendRtp(packet)
            ? 'Receiving audio'
            : 'Ignoring input that is not Opus RTP; encode with -c:a libopus -f rtp',
        );
      });
    });
  } finally {
    clearInterval(inputTimer);
    socket.close();
    await publisher.close();
  }
}

try {
  const {values} = parseArgs({
    options: {
      url: {type: 'string'},
      token: {type: 'string'},
      port: {type: 'string'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    console.log(USAGE);
  } else if (Object.keys(values).length === 0) {
    throw new Error(USAGE);
  } else {
    await runPublisher(
      optionsSchema.parse({token: process.env.INGEST_TOKEN, ...values}),
    );
  }
} catch (error) {
  console.error(error.issues?.[0].message ?? error.message);
  process.exitCode = 1;
}
