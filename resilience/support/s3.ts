export const bucketName = 'twofold';
export const s3Keys = { accessKey: 'twofold-test', secretKey: 'twofold-test-secret' };

/** Returns the variables with which a server stores its media at the S3 server `s3Url`. */
export function buildS3Environment(s3Url: string): Record<string, string> {
  return {
    MEDIA_STORE_URL: `s3://${bucketName}`,
    AWS_ENDPOINT_URL: s3Url,
    AWS_ACCESS_KEY_ID: s3Keys.accessKey,
    AWS_SECRET_ACCESS_KEY: s3Keys.secretKey,
  };
}
