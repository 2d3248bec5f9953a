import { DATABASE_URL, runMaintenanceQuery } from './database';

const CONNECTION_HELP = `Start PostgreSQL, and set DATABASE_URL to a role that can create databases:

  Debian    sudo service postgresql start
            sudo -u postgres createuser --createdb --pwprompt folego
            export DATABASE_URL=postgres://folego:<password>@localhost:5432/folego_dev

  Homebrew  brew services start postgresql@17
            export DATABASE_URL=postgres://$USER@localhost:5432/folego_dev

  Docker    docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=postgres postgres:17
            unset DATABASE_URL`;

/** Returns why the `DATABASE_URL` server cannot be used, or null if it can. */
async function findDatabaseProblem(): Promise<string | null> {
  if (!URL.canParse(DATABASE_URL)) return 'DATABASE_URL is not a valid URL.';
  const { host, username } = new URL(DATABASE_URL);
  try {
    const { rowCount } = await runMaintenanceQuery(
      'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)'
    );
    return rowCount
      ? null
      : `PostgreSQL role "${username}" cannot create databases.`;
  } catch (error) {
    // A refused connection to a host with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot connect to PostgreSQL at ${host} as "${username}": ${message || code}.`;
  }
}

/** Prints the cause and the fix, without a stack trace, before it exits. */
export async function exitIfDatabaseUnusable(): Promise<void> {
  const problem = await findDatabaseProblem();
  if (problem === null) return;
  console.error(`\n${problem}\n\n${CONNECTION_HELP}\n`);
  process.exit(1);
}
