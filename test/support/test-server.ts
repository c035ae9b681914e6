import { createLogger } from '@tidecall/api/server/logger';
import { realParts } from '@tidecall/api/server/real-parts';
import { readSettings } from '@tidecall/api/server/settings';
import { startServer, type EntryParts } from '@tidecall/api/server/start-server';
import { apiClient } from './api-client';
import { castOf } from './cast';
import { createTestSite, type TestSite } from './test-site';

interface TestServerOptions {
  /** Settings, as the environment would give them. */
  environment?: Record<string, string>;
  parts?: Partial<EntryParts>;
  /** An existing site, owned and closed by the caller. By default the server creates its own. */
  site?: TestSite;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { environment, parts, site = await createTestSite() } = options;
  const logs: string[] = [];
  let aheadMs = 0;
  const clock = () => new Date(Date.now() + aheadMs);

  async function start() {
    const settings = readSettings({ ...site.environment, ...environment });
    const logger = createLogger({ write: (line) => logs.push(line) });
    return startServer(settings, { ...(await realParts(settings)), clock, logger, ...parts });
  }
  const server = await start().catch(async (error) => {
    if (!options.site) await site.close();
    throw error;
  });

  return {
    ...site,
    url: server.url,
    context: server.context,
    logs,
    clock,
    /** A caller who is not signed in. */
    nobody: apiClient(server.url),
    signUp: castOf(server.url, site.database),
    /** Moves the server's clock on, and with it waiting jobs and rate windows. */
    async advanceClock(ms: number) {
      aheadMs += ms;
      await site.hurry(ms);
    },
    async close() {
      await server.close();
      if (!options.site) await site.close();
    },
  };
}
