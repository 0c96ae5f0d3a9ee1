import { useState } from 'react';

/**
 * Returns the latest query `data` for which `isUsable(data, isOpen)` held, or null before that.
 * An open editor thus keeps its input, whatever a later sync or a failed read does to its data.
 */
export default function useEditorData(data, isUsable) {
  const [editorData, setEditorData] = useState(null);
  if (data !== undefined && data !== editorData && isUsable(data, editorData !== null)) {
    setEditorData(data);
  }
  return editorData;
}
