type SqlValue = string | number | null | Uint8Array;

interface SqlExecutor {
  /** Runs one statement and returns the number of rows that it changed. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** What a SQLite driver provides. */
export interface SqlConnection extends SqlExecutor {
  /** Runs any number of statements that have no parameters. */
  runScript(sql: string): Promise<void>;
}

interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. All other calls wait for it, so
   * `operation` must use its `transaction` argument: a call on a `Database` would deadlock.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** The tables of one feature. */
export interface FeatureSchema {
  feature: string;
  /** SQL scripts, oldest first. Their count is the schema version, so only append to them. */
  migrations: readonly string[];
}

export interface Storage {
  /**
   * Returns the app's database. It opens, and applies `schema`'s migrations, on first use.
   * `queueName` defaults to the feature's name.
   */
  getDatabase(schema: FeatureSchema, queueName?: string): Database;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction may be rolled back already, which makes ROLLBACK fail.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection, { feature, migrations }: FeatureSchema) {
  await connection.runScript(
    'CREATE TABLE IF NOT EXISTS schema_versions (feature TEXT PRIMARY KEY, version INTEGER NOT NULL)',
  );
  const [row] = await connection.getRows<{ version: number }>(
    'SELECT version FROM schema_versions WHERE feature = ?',
    [feature],
  );
  const pendingMigrations = migrations.slice(row?.version ?? 0);
  if (pendingMigrations.length === 0) return;

  await runInTransaction(connection, async () => {
    for (const migration of pendingMigrations) await connection.runScript(migration);
    await connection.runStatement('INSERT OR REPLACE INTO schema_versions VALUES (?, ?)', [
      feature,
      migrations.length,
    ]);
  });
}

/** Returns a function that runs the tasks given to it one at a time, in call order. */
function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    // The caller receives a failure through `result`; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Shares one connection among all features. A queue's operations run in call order, and queues
 * are served round-robin, so saving the user's data never waits for a backlog of cache writes.
 */
export function createStorage(openConnection: () => Promise<SqlConnection>): Storage {
  const migratedFeatures = new Set<string>();
  const enqueueForConnection = createSerialQueue();
  const queuesByName: Record<string, ReturnType<typeof createSerialQueue>> = {};
  let sharedConnection: SqlConnection | undefined;

  async function prepareConnection(schema: FeatureSchema): Promise<SqlConnection> {
    sharedConnection ??= await openConnection();
    if (!migratedFeatures.has(schema.feature)) {
      await applyMigrations(sharedConnection, schema);
      migratedFeatures.add(schema.feature);
    }
    return sharedConnection;
  }

  function enqueueOperation<Result>(
    schema: FeatureSchema,
    queueName: string,
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const enqueueInOrder = (queuesByName[queueName] ??= createSerialQueue());
    return enqueueInOrder(() =>
      enqueueForConnection(async () => operation(await prepareConnection(schema))),
    );
  }

  return {
    getDatabase: (schema, queueName = schema.feature) => ({
      runStatement: (sql, parameters) =>
        enqueueOperation(schema, queueName, (connection) =>
          connection.runStatement(sql, parameters),
        ),
      getRows: (sql, parameters) =>
        enqueueOperation(schema, queueName, (connection) => connection.getRows(sql, parameters)),
      runTransaction: (operation) =>
        enqueueOperation(schema, queueName, (connection) =>
          runInTransaction(connection, operation),
        ),
    }),
  };
}
