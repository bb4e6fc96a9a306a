// The part of the Amazon S3 REST API that anonymous readers use: ListObjectsV2 and GetObject.
import { hash } from 'node:crypto';

import XmlBuilder from 'fast-xml-builder';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

const MAX_KEYS_PER_PAGE = 1000;

export interface BucketObject {
  key: string;
  lastModifiedMs: number;
  sizeBytes: number;
  /** For a body that can change under the same key: a value that changes with it. */
  version?: string;
  readBody: () => Promise<Uint8Array>;
}

export interface Bucket {
  name: string;
  /** Returns at least the objects whose keys start with `prefix`, in any order. */
  listObjects: (prefix: string) => BucketObject[];
}

interface ListQuery {
  prefix?: string;
  delimiter?: string;
  'max-keys'?: string;
  'start-after'?: string;
  'continuation-token'?: string;
}

type BucketRequest = FastifyRequest<{ Querystring: ListQuery; Params: { '*'?: string } }>;

export function registerBucket(app: FastifyInstance, mountPath: string, bucket: Bucket): void {
  const handleRequest = (request: BucketRequest, reply: FastifyReply) => {
    const key = request.params['*'];
    if (!key) return sendXml(reply, { ListBucketResult: listPage(bucket, request.query) });

    const object = bucket.listObjects(key).find((candidate) => candidate.key === key);
    if (!object) return sendXml(reply.code(404), { Error: { Code: 'NoSuchKey', Key: key } });
    return sendObject(request, reply, object);
  };
  app.get(mountPath, handleRequest);
  app.get(`${mountPath}/*`, handleRequest);
}

/** An object, or a common prefix when `object` is absent. */
interface ListEntry {
  name: string;
  object?: BucketObject;
}

function listEntries(bucket: Bucket, { prefix = '', delimiter }: ListQuery): ListEntry[] {
  const entriesByName = new Map<string, ListEntry>();
  for (const object of bucket.listObjects(prefix)) {
    if (!object.key.startsWith(prefix)) continue;
    if (delimiter && object.key.includes(delimiter, prefix.length)) {
      const nameLength = object.key.indexOf(delimiter, prefix.length) + delimiter.length;
      const name = object.key.slice(0, nameLength);
      entriesByName.set(name, { name });
    } else {
      entriesByName.set(object.key, { name: object.key, object });
    }
  }
  return [...entriesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}

function listPage(bucket: Bucket, query: ListQuery) {
  const token = query['continuation-token'];
  const startAfter = token ? Buffer.from(token, 'base64').toString() : query['start-after'];
  const maxKeys = Math.min(Number(query['max-keys'] ?? MAX_KEYS_PER_PAGE), MAX_KEYS_PER_PAGE);

  const remaining = listEntries(bucket, query).filter(({ name }) => name > (startAfter ?? ''));
  const page = remaining.slice(0, maxKeys);
  const isTruncated = remaining.length > page.length;
  const nextToken = Buffer.from(page.at(-1)?.name ?? '').toString('base64');

  return {
    '@_xmlns': 'http://s3.amazonaws.com/doc/2006-03-01/',
    Name: bucket.name,
    Prefix: query.prefix ?? '',
    ContinuationToken: token,
    NextContinuationToken: isTruncated ? nextToken : undefined,
    KeyCount: page.length,
    MaxKeys: maxKeys,
    Delimiter: query.delimiter,
    IsTruncated: isTruncated,
    Contents: page.flatMap(({ object }) => (object ? [describeObject(object)] : [])),
    CommonPrefixes: page.flatMap(({ name, object }) => (object ? [] : [{ Prefix: name }])),
  };
}

function describeObject(object: BucketObject) {
  return {
    Key: object.key,
    LastModified: new Date(object.lastModifiedMs).toISOString(),
    ETag: getEtag(object),
    Size: object.sizeBytes,
    StorageClass: 'STANDARD',
  };
}

/** Hashes the key and version, not the body, so that a listing generates no body. */
function getEtag({ key, version = '' }: BucketObject): string {
  return `"${hash('md5', key + version)}"`;
}

async function sendObject(request: BucketRequest, reply: FastifyReply, object: BucketObject) {
  const etag = getEtag(object);
  const lastModified = new Date(object.lastModifiedMs).toUTCString();
  reply.headers({ etag, 'accept-ranges': 'bytes', 'last-modified': lastModified });
  if (request.headers['if-none-match'] === etag) return reply.code(304).send('');

  const body = await object.readBody();
  if (!request.headers.range) return reply.type('binary/octet-stream').send(body);

  const ranges = parseRange(body.length, request.headers.range);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (!range) return sendXml(reply.code(416), { Error: { Code: 'InvalidRange' } });
  return reply
    .code(206)
    .type('binary/octet-stream')
    .header('content-range', `bytes ${range.start}-${range.end}/${body.length}`)
    .send(body.subarray(range.start, range.end + 1));
}

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false });

function sendXml(reply: FastifyReply, document: object) {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n${xmlBuilder.build(document)}`;
  return reply.type('application/xml').send(xml);
}
