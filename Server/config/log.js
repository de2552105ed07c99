import pino from 'pino';

// A database error's message and detail can quote a member's data, so only its code is kept.
function describeError(error) {
  const isFromDatabase = error.severity !== undefined;
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    message: isFromDatabase ? undefined : error.message,
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

export function createLog(level) {
  return pino({ level, base: undefined, serializers: { error: describeError } });
}
