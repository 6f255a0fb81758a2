import type { ServerEvents } from '@porescore/core/contract/events';
import { and, gt, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';
import type { Database } from '../database';
import { databaseError } from '../database/errors';
import { sha256 } from '../hash';
import { findSignedInUser } from '../sessions';
import { sessions } from '../tables';
import { MINUTE, type Clock } from '../time';

/** So many rooms keep a message between servers within one NOTIFY. */
const ROOMS_A_MESSAGE = 100;

type SocketServer = Server<object, ServerEvents, object, { tokenHash: string; memberId: string }>;

/** Each socket is in two rooms: its member's id, and its session's token hash. */
export class Sockets {
  private constructor(private readonly io: SocketServer) {}

  static async open(http: FastifyInstance, database: Database, clock: Clock): Promise<Sockets> {
    const relay =
      database.pool && (await import('./postgres')).createPostgresRelay(database.pool, http.log);
    const io: SocketServer = new Server(http.server, {
      // Long polling would need every request of a connection to reach the same server.
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: 2048,
      ...(relay && { adapter: relay.adapter }),
    });
    const logFailure = (error: unknown) =>
      http.log.error({ err: databaseError(error) ?? error }, 'socket session check failed');

    io.use((socket, next) => {
      const token: unknown = socket.handshake.auth.token;
      if (typeof token !== 'string') return next(new Error('signed_out'));
      findSignedInUser(database.db, token, clock()).then(
        (member) => {
          if (!member) return next(new Error('signed_out'));
          socket.data = { memberId: member.id, tokenHash: sha256(token) };
          next();
        },
        (error) => {
          logFailure(error);
          next(new Error('unavailable'));
        },
      );
    });
    io.on('connection', (socket) => socket.join([socket.data.memberId, socket.data.tokenHash]));

    const sweep = setInterval(() => closeEnded(io, database, clock()).catch(logFailure), MINUTE);
    sweep.unref();
    const connections = trackUpgrades(http);
    // Dropped rather than told to disconnect, so that clients reconnect, to another server if any.
    http.addHook('preClose', async () => connections.forEach((connection) => connection.destroy()));
    http.addHook('onClose', async () => {
      clearInterval(sweep);
      await io.sockets.adapter.close();
      await relay?.close();
    });
    return new Sockets(io);
  }

  emit<Event extends keyof ServerEvents>(
    listeners: { tokenHash: string }[],
    event: Event,
    ...data: Parameters<ServerEvents[Event]>
  ): void {
    for (let start = 0; start < listeners.length; start += ROOMS_A_MESSAGE) {
      const rooms = listeners.slice(start, start + ROOMS_A_MESSAGE).map((each) => each.tokenHash);
      (this.io as Server).to(rooms).emit(event, ...data);
    }
  }

  closeSession(token: string): void {
    this.io.in(sha256(token)).disconnectSockets(true);
  }

  closeSessionsOf(memberId: string, keptToken = ''): void {
    this.io.in(memberId).except(sha256(keptToken)).disconnectSockets(true);
  }
}

/** The HTTP server forgets a connection once it is a WebSocket, yet waits for it to end. */
function trackUpgrades(http: FastifyInstance): Set<Duplex> {
  const connections = new Set<Duplex>();
  http.server.on('upgrade', (_request, connection) => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });
  return connections;
}

/** For sessions that ended with no request: they expired, or the operator reset a password. */
async function closeEnded(io: SocketServer, { db }: Database, now: Date): Promise<void> {
  const connected = [...io.sockets.sockets.values()];
  if (connected.length === 0) return;
  const hashes = sql.param(connected.map((socket) => socket.data.tokenHash));
  const open = await db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(sql`${sessions.tokenHash} = any(${hashes})`, gt(sessions.expiresAt, now)));
  const openHashes = new Set(open.map((session) => session.tokenHash));
  for (const socket of connected) {
    if (!openHashes.has(socket.data.tokenHash)) socket.disconnect(true);
  }
}
