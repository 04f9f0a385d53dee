import { useState } from 'react';

import { createExcerpt } from '../../src/domain/storyPages';
import { t } from '../strings';

interface ExpandableTextProps {
  text: string;
  /** In code points. */
  maxLength: number;
  className: string;
}

export function ExpandableText({
  text,
  maxLength,
  className,
}: ExpandableTextProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = createExcerpt(text, maxLength);
  return (
    <p className={`prose ${className}`} dir="auto">
      {excerpt.isTruncated && !isExpanded
        ? t('story:excerpt', { text: excerpt.text })
        : `${text} `}
      {excerpt.isTruncated && (
        <button
          type="button"
          className="inline-button"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          {t(isExpanded ? 'reader:timeline.less' : 'story:more')}
        </button>
      )}
    </p>
  );
}
