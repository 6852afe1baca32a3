export interface UrlResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** The URL that answered, after redirects. */
  url: string;
}

export interface UrlRequest {
  url: string;
  headers: Record<string, string>;
  /** The body is appended to this file, whatever the status. */
  outputPath: string;
  /** Aborting rejects the request with `cancelled`. */
  signal: AbortSignal;
  /** Receives the final response's head while its body is still arriving. */
  onResponse: (response: UrlResponse) => void;
}

export interface UrlDownloader {
  /** Sends a GET request and follows redirects. Rejects with an EngineError. */
  appendToFile(request: UrlRequest): Promise<UrlResponse>;
}
