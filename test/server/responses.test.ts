import { sendRequest, signUpUser, type TestUser } from "../fixtures/test-api";
import { setUpTestServer } from "../fixtures/test-server";

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  user = await signUpUser(server);
});

test.each([
  ["/leases/cedar-creek/changes", 404],
  ["/leases/%E0%A4/changes", 400],
  ["/unknown", 404],
])("GET %s answers %i in the error format", async (path, status) => {
  const response = await sendRequest(user, "GET", path);

  expect(response).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.any(String) },
  });
});

test("responses forbid caching", async () => {
  const { headers } = await sendRequest(user, "GET", "/leases");

  expect(headers["cache-control"]).toBe("no-store");
});

test("a browser neither sniffs a response nor runs anything in it", async () => {
  const { headers } = await sendRequest(user, "GET", "/leases");

  expect(headers).toMatchObject({
    "content-security-policy": "default-src 'none';frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
  });
});
