import { X509Certificate } from 'node:crypto';
import { Constructed, fromBER, ObjectIdentifier, type AsnType } from 'asn1js';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { InvalidReceipt } from '../report';

/** SHA-256 of "Apple Root CA - G3", which is valid until 30 April 2039. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// The root also vouches for developers' own certificates. These markers single out the App Store.
export const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';
export const LEAF_MARKER = '1.2.840.113635.100.6.11.1';

const CONTEXT_SPECIFIC_CLASS = 3;
const EXTENSIONS_TAG = 3;

const certificate = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainShape = z.tuple([certificate, certificate, certificate]);

const partsOf = (node: AsnType | undefined): AsnType[] =>
  node instanceof Constructed ? node.valueBlock.value : [];

function hasExtension({ raw }: X509Certificate, oid: string): boolean {
  const [signedPart] = partsOf(fromBER(raw).result);
  const [extensions] = partsOf(
    partsOf(signedPart).find(
      ({ idBlock }) =>
        idBlock.tagClass === CONTEXT_SPECIFIC_CLASS && idBlock.tagNumber === EXTENSIONS_TAG,
    ),
  );
  return partsOf(extensions).some((extension) => {
    const [id] = partsOf(extension);
    return id instanceof ObjectIdentifier && id.getValue() === oid;
  });
}

const isSignedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, time: number) =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);

function check(holds: boolean, problem: string): void {
  if (!holds) throw new InvalidReceipt(problem);
}

/** Gives the leaf of a chain that was the App Store's at `signedAt`: receipts outlive their leaf. */
function verifyChain(x5c: unknown, rootFingerprint: string, signedAt: number) {
  const chain = chainShape.parse(x5c);
  const [leaf, intermediate, root] = chain;
  check(
    root.fingerprint256 === rootFingerprint &&
      isSignedBy(intermediate, root) &&
      isSignedBy(leaf, intermediate),
    'The receipt was not signed by Apple.',
  );
  check(
    hasExtension(intermediate, INTERMEDIATE_MARKER) && hasExtension(leaf, LEAF_MARKER),
    'The receipt was not signed by the App Store.',
  );
  check(
    chain.every((link) => isValidAt(link, signedAt)),
    'The receipt was signed with a certificate that was out of date.',
  );
  return leaf;
}

export async function readSigned<T extends { signedDate: number }>(
  jws: string,
  shape: z.ZodType<T>,
  rootFingerprint: string,
): Promise<T> {
  try {
    const payload = shape.parse(decodeJwt(jws));
    const leaf = verifyChain(decodeProtectedHeader(jws).x5c, rootFingerprint, payload.signedDate);
    await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    return payload;
  } catch (cause) {
    if (cause instanceof InvalidReceipt) throw cause;
    throw new InvalidReceipt('This is not an intact App Store subscription receipt.', { cause });
  }
}
