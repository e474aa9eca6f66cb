import pino from 'pino';

// pino's default serializer copies every property, and those of pg errors contain row values.
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLogger = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, serializers: { error: serializeError } }, destination);
