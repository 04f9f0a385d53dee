import type { ReactNode } from 'react';

import { Landscape } from './Landscape';

interface MessageProps {
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function Message({ title, message, children }: MessageProps) {
  return (
    <div className="message">
      <div className="message__illustration">
        <Landscape />
      </div>
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}
