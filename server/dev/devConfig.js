/** Returns a configuration for development and tests. Its secrets protect nothing. */
export function buildDevConfig({databaseUrl, host, port, uploadDirectory}) {
  const publicUrl = `http://${host === '127.0.0.1' ? 'localhost' : host}:${port}`;
  const simulatorUrl = `http://${host}:${port}/dev/midtrans`;
  return {
    databaseUrl,
    host,
    port,
    publicUrl,
    uploadDirectory,
    authSecret: 'development-secret-development-secret',
    trustProxyHops: 0,
    supportPhone: '+6281255500100',
    smsDailyLimit: 5_000,
    bankAccount: {
      bankName: 'Bank Contoh',
      accountNumber: '0123456789',
      accountHolder: 'PT Layar Bawean',
    },
    midtrans: {
      serverKey: 'simulator-key',
      signatureKey: 'simulator-key',
      snapUrl: simulatorUrl,
      apiUrl: simulatorUrl,
    },
  };
}
