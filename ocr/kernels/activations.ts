// Each replaces x with f(x) × scale + shift.
import { clamp, exp, multiplyAdd } from './lanes';

function logistic(x: v128): v128 {
  return f32x4.div(f32x4.splat(1), f32x4.add(f32x4.splat(1), exp(f32x4.neg(x))));
}

function finish(at: usize, value: v128, scale: f32, shift: f32): void {
  v128.store(at, multiplyAdd(value, f32x4.splat(scale), f32x4.splat(shift)));
}

export function relu(tensor: usize, bytes: usize, scale: f32, shift: f32): void {
  for (let at = tensor; at < tensor + bytes; at += 16) {
    finish(at, f32x4.pmax(v128.load(at), f32x4.splat(0)), scale, shift);
  }
}

/** Only the clamp: its slope and offset are folded into the weights before it. */
export function hardSigmoid(tensor: usize, bytes: usize, scale: f32, shift: f32): void {
  for (let at = tensor; at < tensor + bytes; at += 16) {
    finish(at, clamp(v128.load(at), 0, 1), scale, shift);
  }
}

export function hardSwish(tensor: usize, bytes: usize, scale: f32, shift: f32): void {
  const three = f32x4.splat(3);
  const six = f32x4.splat(6);
  const sixth = scale / 6;
  for (let at = tensor; at < tensor + bytes; at += 16) {
    const x = v128.load(at);
    const gate = f32x4.pmin(f32x4.pmax(f32x4.add(x, three), f32x4.splat(0)), six);
    finish(at, f32x4.mul(x, gate), sixth, shift);
  }
}

export function sigmoid(tensor: usize, bytes: usize, scale: f32, shift: f32): void {
  for (let at = tensor; at < tensor + bytes; at += 16) {
    finish(at, logistic(v128.load(at)), scale, shift);
  }
}

export function swish(tensor: usize, bytes: usize, scale: f32, shift: f32): void {
  for (let at = tensor; at < tensor + bytes; at += 16) {
    const x = v128.load(at);
    finish(at, f32x4.mul(x, logistic(x)), scale, shift);
  }
}
