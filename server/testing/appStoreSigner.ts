import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { KJUR } from 'jsrsasign';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import { PLUS_PRODUCT_ID } from '../../src/core/backend/apiSchemas';
import type { AppStoreConfig } from '../config';

const BUNDLE_ID = 'org.example.journal';
/** Marker extensions that Apple's library requires. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Identity {
  name: string;
  privateKey: string;
  certificate: Buffer;
}

interface AppStoreSigner {
  /** Trusts this signer's root certificate. */
  config: AppStoreConfig;
  /** Signs a purchase of Plus in production, changed by `overrides`. */
  signTransaction(overrides?: JWSTransactionDecodedPayload): string;
}

export function generateKeyPair(): { publicKey: string; privateKey: string } {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** The certificate is valid in 2024 and 2025 only, so it has expired when a test runs. */
function issueIdentity(name: string, issuer?: Identity, markerOid?: string): Identity {
  const { publicKey, privateKey } = generateKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '240101000000Z',
    notafter: '251231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: markerOid !== LEAF_OID },
      ...(markerOid ? [{ extname: markerOid, extn: { null: '' } }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, certificate: new X509Certificate(certificate.getPEM()).raw };
}

export function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Creates a three-certificate chain of the App Store's structure, with fresh keys. */
export function createAppStoreSigner(): AppStoreSigner {
  const root = issueIdentity('Test Root');
  const intermediate = issueIdentity('Test Intermediate', root, INTERMEDIATE_OID);
  const leaf = issueIdentity('Test Leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  const rootPath = join(createTemporaryDirectory(), 'root.cer');
  writeFileSync(rootPath, root.certificate);

  return {
    config: { bundleId: BUNDLE_ID, appAppleId: 1, rootCertificatePaths: [rootPath], apiKey: null },
    signTransaction(overrides) {
      const payload = {
        transactionId: '2000000123',
        bundleId: BUNDLE_ID,
        productId: PLUS_PRODUCT_ID,
        environment: 'Production',
        signedDate: Date.parse('2025-05-04T12:00:00Z'),
        ...overrides,
      };
      const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
