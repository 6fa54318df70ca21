import { z } from "zod";
import { insertRow, selectRows } from "./rowMapping";

const ecuSchema = z.enum(["engine", "hybrid", "battery"]);

export const DIAGNOSTIC_SNAPSHOT_TABLE = {
  name: "diagnosticSnapshots",
  jsonColumns: {
    codes: z.array(
      z.object({
        code: z.string().regex(/^[PCBU][0-9A-F]{4,6}$/),
        ecu: ecuSchema,
        status: z.enum(["stored", "pending", "permanent"]),
      }),
    ),
    failedEcus: z.array(ecuSchema),
    readiness: z.record(z.string(), z.enum(["complete", "incomplete", "na"])),
  },
  booleanColumns: ["milOn"],
};

export const insertDiagnosticSnapshot = (database, snapshot) =>
  insertRow(database, DIAGNOSTIC_SNAPSHOT_TABLE, snapshot);

/** Returns the newest `limit` snapshots, newest first. */
export const listDiagnosticSnapshots = (database, { carId, limit }) =>
  selectRows(
    database,
    DIAGNOSTIC_SNAPSHOT_TABLE,
    `SELECT * FROM diagnosticSnapshots WHERE carId = ?
     ORDER BY at DESC, rowid DESC LIMIT ?`,
    [carId, limit],
  );
