export function omitKey<Value>(
  values: Record<string, Value>,
  omittedKey: string,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(values).filter(([key]) => key !== omittedKey),
  );
}
