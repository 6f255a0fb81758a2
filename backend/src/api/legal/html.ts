export class Html {
  constructor(readonly source: string) {}
}

const escape = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Escapes every value that is not itself `Html`. */
export function html(parts: TemplateStringsArray, ...values: (Html | string | number)[]): Html {
  const sources = values.map((value) =>
    value instanceof Html ? value.source : escape(String(value)),
  );
  return new Html(String.raw({ raw: parts }, ...sources));
}
