import axios, { type AxiosError } from 'axios';
import { useState } from 'react';

import { UPSTREAM_URL } from '../preview/serverUrls';

interface UpstreamButtonProps {
  label: string;
  path: string;
  body?: object;
}

/** Posts `body` to a scenario route of the local upstream server and shows the result. */
export function UpstreamButton({ label, path, body }: UpstreamButtonProps) {
  const [result, setResult] = useState('');

  function sendRequest(): void {
    axios.post(UPSTREAM_URL + path, body).then(
      () => setResult(`Done at ${new Date().toLocaleTimeString()}`),
      (error: AxiosError<{ message?: string }>) =>
        setResult(error.response?.data.message ?? error.message),
    );
  }

  return (
    <div>
      <button onClick={sendRequest}>{label}</button> <output>{result}</output>
    </div>
  );
}
