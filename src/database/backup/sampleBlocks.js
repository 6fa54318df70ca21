/**
 * Samples enter and leave a backup in blocks of `{ tripKey, rows }`. `rows` is
 * the text "[[0,52,null],[1000,53,null]]": one array a sample, without
 * `tripKey`. SQLite builds and parses that text, so JavaScript, which has no
 * JIT on a phone, does no work per sample.
 */

export const SAMPLE_TABLE_NAME = "samples";

// About 170 kB of text.
const SAMPLES_PER_BLOCK = 2000;

/** Returns the columns of `sampleTable` in the order of a block's arrays. */
export const listBlockColumnNames = (sampleTable) =>
  sampleTable.columns
    .map(({ name }) => name)
    .filter((name) => name !== "tripKey");

/** Yields every sample as `{ block, sampleCount }`. */
export async function* readSampleBlocks(database, sampleTable) {
  const blockSql = `
    SELECT count(*) AS sampleCount, max(t) AS lastT,
      json_group_array(json_array(${listBlockColumnNames(sampleTable).join(", ")})) AS rows
    FROM (SELECT * FROM samples WHERE tripKey = ? AND t > ? ORDER BY t LIMIT ?)`;
  const trips = await database.all(
    "SELECT tripKey FROM trips ORDER BY tripKey",
  );

  for (const { tripKey } of trips) {
    let afterT = Number.MIN_SAFE_INTEGER;
    while (true) {
      const { sampleCount, lastT, rows } = await database.get(blockSql, [
        tripKey,
        afterT,
        SAMPLES_PER_BLOCK,
      ]);
      if (sampleCount > 0) yield { block: { tripKey, rows }, sampleCount };
      if (sampleCount < SAMPLES_PER_BLOCK) break;
      afterT = lastT;
    }
  }
}

/**
 * Returns the number of samples in `block`, or null unless each of them is an
 * array with one element for each column.
 */
export const countBlockSamples = async (database, sampleTable, block) => {
  const { sampleCount } = await database.get(
    `SELECT CASE WHEN json_valid(?1) THEN (
       SELECT count(*) FROM json_each(?1)
       HAVING total(json_array_length(value) = ?2) = count(*)
     ) END AS sampleCount`,
    [block.rows, listBlockColumnNames(sampleTable).length],
  );
  return sampleCount;
};

/** Inserts the first `sampleCount` samples of `block`. */
export const insertBlockSamples = (
  database,
  sampleTable,
  block,
  sampleCount,
) => {
  const columnNames = listBlockColumnNames(sampleTable);
  const columnValues = columnNames.map(
    (_, index) => `json_extract(sample, '$[${index}]')`,
  );
  // Materializing each sample as JSONB parses it once, not once a column.
  return database.run(
    `WITH block AS MATERIALIZED (SELECT jsonb(value) AS sample FROM json_each(?) LIMIT ?)
     INSERT INTO samples (tripKey, ${columnNames.join(", ")})
     SELECT ?, ${columnValues.join(", ")} FROM block`,
    [block.rows, sampleCount, block.tripKey],
  );
};
