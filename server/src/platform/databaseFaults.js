import pg from 'pg';

// A lost connection, a deadlock, a standby, too little room or a shutdown; then
// the network's own codes.
const PASSING_CODES =
  /^(08|25P03|40|25006|53|55000|57|ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own errors no code.
const PASSING_MESSAGES =
  /connection (terminated|error)|trying to connect|read timeout/i;

/** Whether the same work may well succeed if it is tried again. */
export const isPassingFault = error =>
  PASSING_CODES.test(error.code) || PASSING_MESSAGES.test(error.message);

function explain(error, url) {
  const { user: role, host, port, database } = new pg.Client(url);
  if (/password/.test(error.message)) {
    return `PostgreSQL wants the password of "${role}": set DATABASE_URL=postgres://${role}:PASSWORD@${host}:${port}/${database}. If the role is missing, run "createuser --createdb --pwprompt ${role}" as PostgreSQL's superuser.`;
  }
  if (error.code === '28000') {
    return `PostgreSQL refuses the role (${error.message}): run "createuser --createdb ${role}" as its superuser, or name another role in DATABASE_URL.`;
  }
  if (error.code === '3D000') {
    return `The database "${database}" does not exist: run "createdb --owner ${role} ${database}", or correct DATABASE_URL.`;
  }
  // The migrator passes this one on as a stack trace, with no code.
  const [denial] = /permission denied.*/.exec(error.message) ?? [];
  if (denial) {
    const fix = /create database/.test(denial)
      ? `ALTER ROLE "${role}" CREATEDB`
      : `ALTER DATABASE "${database}" OWNER TO "${role}"`;
    return `The role "${role}" lacks a right (${denial}): run '${fix}' as PostgreSQL's superuser.`;
  }
  if (error instanceof pg.DatabaseError || !isPassingFault(error)) {
    return error.message;
  }
  return `PostgreSQL is not answering at ${host}:${port} (${error.code ?? error.message}): start it, or set DATABASE_URL to where it runs.`;
}

/** An error of one line: what went wrong at `url`, and how to put it right. */
export const withRemedy = (cause, url) =>
  new Error(explain(cause, url), { cause });
