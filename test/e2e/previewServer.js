import { once } from "node:events";
import { readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { exportBundles } from "../helpers/expoExport";

const CONTENT_TYPES = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".wasm": "application/wasm",
};

/** Exports the dev entry point for the browser and serves it on loopback. Returns `{ url, close }`. */
export const startPreviewServer = async () => {
  const outputDirectory = await exportBundles(["--platform", "web", "dev"]);
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    // The export has no favicon, and Chromium logs its 404 as a console error.
    if (pathname === "/favicon.ico") {
      response.writeHead(204).end();
      return;
    }
    const filePath = path.join(
      outputDirectory,
      pathname === "/" ? "index.html" : pathname,
    );
    try {
      const content = await readFile(filePath);
      response
        .writeHead(200, {
          "Content-Type":
            CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream",
        })
        .end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: async () => {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
};
