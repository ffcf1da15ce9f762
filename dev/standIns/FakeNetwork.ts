/** Shared by the stand-ins whose real counterparts need a connection. */
export interface FakeNetwork {
  isOffline: boolean;
}
