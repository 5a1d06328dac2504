import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function createCertificate(name: string, issuer?, markerOid?: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: [
      { extname: 'basicConstraints', cA: markerOid !== LEAF_OID },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** Creates a root, an intermediate and a leaf that signs JWS as the App Store does. */
export function createCertificateChain() {
  const root = createCertificate('Test Root');
  const intermediate = createCertificate('Test Intermediate', root, INTERMEDIATE_OID);
  const leaf = createCertificate('Test Leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
