import 'reflect-metadata';
import { KeyObject, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

// Written out again, so that a slip in the server's copy fails the tests.
const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

export interface Link {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export type Chain = [leaf: Link, intermediate: Link, root: Link];

interface LinkOptions {
  issuer?: Link;
  isAuthority: boolean;
  marker?: string | null;
  notBefore?: Date;
  notAfter?: Date;
}

async function issue(name: string, options: LinkOptions): Promise<Link> {
  const { issuer, isAuthority, marker, notBefore, notAfter } = options;
  const keys = await webcrypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve: isAuthority ? 'P-384' : 'P-256' },
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: notBefore ?? new Date('2020-01-01'),
    notAfter: notAfter ?? new Date('2099-01-01'),
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...(marker ? [new Extension(marker, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey: keys.privateKey };
}

export const createRoot = () => issue('Test Root', { isAuthority: true });

/** A chain shaped like the App Store's, unless `faults` say otherwise. */
export async function createChain(
  root: Link,
  faults: { intermediate?: Partial<LinkOptions>; leaf?: Partial<LinkOptions> } = {},
): Promise<Chain> {
  const intermediate = await issue('Test Intermediate', {
    issuer: root,
    isAuthority: true,
    marker: INTERMEDIATE_MARKER,
    ...faults.intermediate,
  });
  const leaf = await issue('Test Receipt Signing', {
    issuer: intermediate,
    isAuthority: false,
    marker: LEAF_MARKER,
    ...faults.leaf,
  });
  return [leaf, intermediate, root];
}

export function signWith(chain: [Link, ...Link[]], payload: object): Promise<string> {
  const x5c = chain.map(({ certificate }) => certificate.toString('base64'));
  return new CompactSign(Buffer.from(JSON.stringify(payload)))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(KeyObject.from(chain[0].privateKey));
}
