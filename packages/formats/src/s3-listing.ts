import { FormatError } from '@tornado/model/problem';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

export interface S3Object {
  key: string;
  /** Without the surrounding quotes. */
  etag: string;
  lastModifiedMs: number;
}

export interface S3Listing {
  objects: S3Object[];
  /** The key prefixes that a delimiter rolled up, like the subdirectories of a directory. */
  commonPrefixes: string[];
}

export interface S3ListingPage extends S3Listing {
  /** Absent on the last page. */
  nextContinuationToken?: string;
}

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (tagName) => tagName === 'Contents' || tagName === 'CommonPrefixes',
});

const listingSchema = z.object({
  ListBucketResult: z
    .object({
      IsTruncated: z.stringbool(),
      NextContinuationToken: z.string().optional(),
      Contents: z
        .array(z.object({ Key: z.string(), ETag: z.string(), LastModified: z.iso.datetime() }))
        .default([]),
      CommonPrefixes: z.array(z.object({ Prefix: z.string() })).default([]),
    })
    .refine((result) => !result.IsTruncated || result.NextContinuationToken),
});

/** Parses one page of an S3 ListObjectsV2 response. Throws FormatError for anything else. */
export function parseS3Listing(xml: string): S3ListingPage {
  const result = parseDocument(xml).ListBucketResult;
  return {
    objects: result.Contents.map(({ Key, ETag, LastModified }) => ({
      key: Key,
      etag: ETag.replaceAll('"', ''),
      lastModifiedMs: Date.parse(LastModified),
    })),
    commonPrefixes: result.CommonPrefixes.map(({ Prefix }) => Prefix),
    nextContinuationToken: result.NextContinuationToken,
  };
}

function parseDocument(xml: string): z.infer<typeof listingSchema> {
  // The XML parser accepts a truncated document, which would lack the newest keys.
  if (!xml.trimEnd().endsWith('</ListBucketResult>')) {
    throw new FormatError('The S3 listing does not end with </ListBucketResult>');
  }
  try {
    return listingSchema.parse(xmlParser.parse(xml));
  } catch (cause) {
    throw new FormatError('The S3 listing has missing or invalid elements', { cause });
  }
}
