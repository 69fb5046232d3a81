import { generateKeyPairSync, sign } from "node:crypto";

import { KJUR } from "jsrsasign";

/** Apple's verifier requires these marker extensions. */
const APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1";

const CA_EXTENSION = { extname: "basicConstraints", cA: true };

type Identity = ReturnType<typeof createIdentity>;

function createIdentity(commonName: string) {
  const keyPair = generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  return { name: { str: `/CN=${commonName}` }, ...keyPair };
}

function createMarkerExtension(oid: string) {
  return { extname: oid, extn: { null: "" } };
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
) {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: issuer.name,
    subject: subject.name,
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), "hex");
}

function encodeJson(value: object) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

/** Generates a root, an intermediate and a leaf, and signs payloads as the App Store does. */
export function createCertificateChain() {
  const root = createIdentity("Test Root");
  const intermediate = createIdentity("Test Intermediate");
  const leaf = createIdentity("Test Leaf");
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [
      createMarkerExtension(APPLE_LEAF_OID),
    ]),
    issueCertificate(intermediate, root, [
      CA_EXTENSION,
      createMarkerExtension(APPLE_INTERMEDIATE_OID),
    ]),
    rootCertificate,
  ].map((certificate) => certificate.toString("base64"));

  function signPayload(payload: object) {
    const content = `${encodeJson({ alg: "ES256", x5c })}.${encodeJson(payload)}`;
    const signature = sign("sha256", Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: "ieee-p1363",
    });
    return `${content}.${signature.toString("base64url")}`;
  }

  return { rootCertificate, signPayload };
}
