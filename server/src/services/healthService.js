const describeState = isHealthy => (isHealthy ? 'ok' : 'unavailable');

export const createHealthService = ({pool, relay}) => ({
  async checkHealth() {
    const isDatabaseHealthy = await pool.query('SELECT 1').then(
      () => true,
      () => false,
    );
    const isRelayHealthy = relay.isHealthy();
    return {
      status: describeState(isDatabaseHealthy && isRelayHealthy),
      database: describeState(isDatabaseHealthy),
      relay: describeState(isRelayHealthy),
    };
  },
});
