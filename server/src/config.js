import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const ipAddressSchema = z.union([z.ipv4(), z.ipv6()]);

const createListSchema = itemSchema =>
  z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));

const bindAddressSchema = z
  .union([
    ipAddressSchema,
    z.literal('localhost').transform(() => LOOPBACK_ADDRESS),
  ])
  .optional()
  .describe('an IP address of this machine, or 0.0.0.0 for all of them');

const createPortSchema = defaultPort =>
  z.coerce
    .number()
    .int()
    .min(1)
    .max(65535)
    .default(defaultPort)
    .describe('a port number from 1 to 65535');

// Each description completes the error message "NAME must be ...".
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('set to a URL such as postgres://user:password@host/database'),
  HOST: bindAddressSchema,
  PORT: createPortSchema(3000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .union([
      z.stringbool(),
      createListSchema(z.union([ipAddressSchema, z.cidrv4(), z.cidrv6()])),
    ])
    .default(false)
    .describe(
      'true, false, or a comma-separated list of IP addresses or CIDR ranges',
    ),
  MEDIA_PORT: createPortSchema(40000),
  MEDIA_BIND_ADDRESS: bindAddressSchema,
  MEDIA_ANNOUNCED_ADDRESSES: createListSchema(ipAddressSchema)
    .default([])
    .describe('a comma-separated list of IP addresses'),
  RECORDINGS_DIRECTORY: z.string().default('recordings'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS))
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
});

function parseEnvironment(environment) {
  const values = Object.keys(environmentSchema.shape).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(values));
  if (!result.success) {
    const [name] = result.error.issues[0].path;
    throw new Error(
      `${name} must be ${environmentSchema.shape[name].description}`,
    );
  }
  return result.data;
}

/** Reads the PEM file of `settingName` and checks it as the TLS option `optionName`. */
function readPemFile(settings, settingName, optionName) {
  if (!settings[settingName]) {
    throw new Error(
      `${settingName} must be set too: TLS needs a certificate and its key`,
    );
  }
  try {
    const contents = readFileSync(settings[settingName]);
    createSecureContext({[optionName]: contents});
    return contents;
  } catch (error) {
    throw new Error(
      `${settingName} must be a readable, unencrypted PEM file: ${error.message}`,
      {cause: error},
    );
  }
}

function loadTlsOptions(settings) {
  if (!settings.TLS_CERT_FILE && !settings.TLS_KEY_FILE) {
    return null;
  }
  const options = {
    cert: readPemFile(settings, 'TLS_CERT_FILE', 'cert'),
    key: readPemFile(settings, 'TLS_KEY_FILE', 'key'),
  };
  if (
    !new X509Certificate(options.cert).checkPrivateKey(
      createPrivateKey(options.key),
    )
  ) {
    throw new Error(
      'TLS_KEY_FILE must hold the private key of the first certificate in TLS_CERT_FILE',
    );
  }
  return options;
}

/** Reads the settings from `environment`. Throws a one-line error that names an invalid setting. */
export function loadConfig(environment) {
  const settings = parseEnvironment(environment);
  const tls = loadTlsOptions(settings);
  // Without TLS, passwords must not cross a network unless the operator sets HOST explicitly.
  const host = settings.HOST ?? (tls ? '0.0.0.0' : LOOPBACK_ADDRESS);
  return {
    databaseUrl: settings.DATABASE_URL,
    host,
    port: settings.PORT,
    tls,
    trustProxy: settings.TRUST_PROXY,
    recordingsDirectory: path.resolve(settings.RECORDINGS_DIRECTORY),
    logLevel: settings.LOG_LEVEL,
    media: {
      port: settings.MEDIA_PORT,
      bindAddress: settings.MEDIA_BIND_ADDRESS ?? host,
      announcedAddresses: settings.MEDIA_ANNOUNCED_ADDRESSES,
    },
  };
}
