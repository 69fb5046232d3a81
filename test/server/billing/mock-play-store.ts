import { generateKeyPairSync, randomUUID } from "node:crypto";
import { createServer } from "node:http";

import express from "express";

import {
  createPlayStoreVerifier,
  type PlaySubscription,
} from "@server/billing/play-store-verifier";
import { APPLICATION_ID } from "@server/billing/receipt-verifier";
import { PRODUCT_IDS } from "@shared/api/billing";
import type { PaidPlan } from "@shared/records/lease";

import { listenOnPort } from "../../../dev/listen";
import { EXPIRES_AT } from "./billing-actions";

const PURCHASES_PATH =
  "/androidpublisher/v3/applications/:packageName/purchases";

interface PurchaseOptions extends PlaySubscription {
  leaseId?: string;
  plan?: PaidPlan;
  expiryTime?: string;
  packageName?: string;
}

interface MockPurchase {
  token: string;
  packageName: string;
  subscription: PlaySubscription;
  failingEndpoint?: "get" | "acknowledge";
}

function createPlayApi(purchases: Map<string, MockPurchase>) {
  const accessToken = randomUUID();
  const app = express();

  app.post("/token", (_request, response) => {
    response.json({ access_token: accessToken, expires_in: 3600 });
  });
  app.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${accessToken}`)
      return next();
    response.sendStatus(401);
  });
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({ params }, response) => {
      const purchase = purchases.get(params.token);
      if (purchase?.packageName !== params.packageName)
        return response.sendStatus(400);
      if (purchase.failingEndpoint === "get") return response.sendStatus(503);
      response.json(purchase.subscription);
    },
  );
  app.post<{ token: string }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      const purchase = purchases.get(params.token);
      if (!purchase) return response.sendStatus(400);
      if (purchase.failingEndpoint === "acknowledge")
        return response.sendStatus(503);
      purchase.subscription.acknowledgementState =
        "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
      response.sendStatus(204);
    },
  );
  return app;
}

/** Google's real client. Every request, the one for an OAuth token too, goes to a mock on a loopback port. */
export function setUpMockPlayStore() {
  const purchases = new Map<string, MockPurchase>();
  const httpServer = createServer(createPlayApi(purchases));
  let mockUrl: string;
  beforeAll(async () => {
    mockUrl = await listenOnPort(httpServer);
  });
  afterAll(() => httpServer.close().closeAllConnections());

  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const verifier = createPlayStoreVerifier(
    {
      client_email: "billing@example.com",
      private_key: privateKey
        .export({ type: "pkcs8", format: "pem" })
        .toString(),
    },
    (url, options) => fetch(mockUrl + new URL(String(url)).pathname, options),
  );

  function createPurchase({
    leaseId,
    plan = "club",
    expiryTime = EXPIRES_AT,
    packageName = APPLICATION_ID,
    ...fields
  }: PurchaseOptions) {
    const purchase: MockPurchase = {
      token: randomUUID(),
      packageName,
      subscription: {
        subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
        acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
        externalAccountIdentifiers: { obfuscatedExternalAccountId: leaseId },
        lineItems: [
          {
            productId: PRODUCT_IDS[plan],
            expiryTime,
            autoRenewingPlan: { autoRenewEnabled: true },
          },
        ],
        ...fields,
      },
    };
    purchases.set(purchase.token, purchase);
    return purchase;
  }

  return { verifier, createPurchase };
}
