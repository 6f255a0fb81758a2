/** Adding this leaves a float's nearest whole number in its low bits. */
const ROUNDER: f32 = 12582912;

export function total(lanes: v128): f32 {
  return (
    f32x4.extract_lane(lanes, 0) +
    f32x4.extract_lane(lanes, 1) +
    f32x4.extract_lane(lanes, 2) +
    f32x4.extract_lane(lanes, 3)
  );
}

export function multiplyAdd(a: v128, b: v128, addend: v128): v128 {
  return f32x4.add(f32x4.mul(a, b), addend);
}

export function clamp(lanes: v128, low: f32, high: f32): v128 {
  return f32x4.pmin(f32x4.pmax(lanes, f32x4.splat(low)), f32x4.splat(high));
}

/** For floats under 2²². WebAssembly's own conversion takes many instructions on x86. */
export function toIntegers(lanes: v128): v128 {
  const rounder = f32x4.splat(ROUNDER);
  return i32x4.sub(f32x4.add(lanes, rounder), rounder);
}

/** Good to five digits from e⁻⁴⁰ to e⁴⁰: a power of two, times a series for the remainder. */
export function exp(lanes: v128): v128 {
  const x = clamp(lanes, -40, 40);
  const twos = toIntegers(f32x4.mul(x, f32x4.splat(Mathf.LOG2E)));
  const rest = multiplyAdd(f32x4.convert_i32x4_s(twos), f32x4.splat(-Mathf.LN2), x);
  let series = multiplyAdd(rest, f32x4.splat(1.0 / 120), f32x4.splat(1.0 / 24));
  series = multiplyAdd(rest, series, f32x4.splat(1.0 / 6));
  series = multiplyAdd(rest, series, f32x4.splat(0.5));
  series = multiplyAdd(rest, series, f32x4.splat(1));
  series = multiplyAdd(rest, series, f32x4.splat(1));
  return i32x4.add(series, i32x4.shl(twos, 23));
}
