import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import type { TestMember } from './client';
import { CREAM, scanOf } from './labels';

/** The body of a call that sets a test up, and so must succeed. */
export async function ok(call: ReturnType<TestMember['get']>) {
  const { status, text, body } = await call;
  if (status >= 300) throw new Error(`Setting up failed with ${status}: ${text}`);
  return body;
}

export const uniqueName = () => `Cream ${randomUUID()}`;

export function addProduct(member: TestMember, fields = {}) {
  return ok(member.post('/products', scanOf(CREAM, { name: uniqueName(), ...fields })));
}

export function addScan(member: TestMember, name: string | null = uniqueName()) {
  return ok(member.post('/scans', scanOf(CREAM, { name })));
}

export function addReview(member: TestMember, productId: string, fields = {}) {
  return ok(member.post('/reviews', { productId, rating: 4, worked: 'yes', ...fields }));
}

export function addShare(member: TestMember, productId: string, caption = '') {
  return ok(member.post('/posts', { productId, caption }));
}

export function follow(follower: TestMember, followee: TestMember) {
  return ok(follower.post('/follows', { userId: followee.id }));
}

export async function hide(moderator: TestMember, targetType: string, targetId: string) {
  const { id } = await ok(moderator.post('/reports', { targetType, targetId, reason: 'Spam' }));
  await ok(moderator.patch(`/reports/${id}`, { status: 'hidden' }));
}

export async function feedOf(member: TestMember): Promise<string[]> {
  return (await ok(member.get('/feed'))).items.map((post: { id: string }) => post.id);
}

export function picture(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function formOf(file: Buffer | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(file)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function upload(member: TestMember): Promise<{ key: string; url: string }> {
  return ok(member.post('/media', formOf(await picture().jpeg().toBuffer())));
}

/** Connects as the app does, and records what arrives. Rejects if the handshake is refused. */
export async function listen(url: string, token?: string) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });
  const events: [name: string, data: Record<string, string>][] = [];
  socket.onAny((name, data) => events.push([name, data]));
  const closed = new Promise<string>((resolve) => socket.on('disconnect', resolve));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, events, closed };
}
