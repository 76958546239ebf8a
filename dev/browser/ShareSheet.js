import { useEffect, useRef, useState } from 'react';

/** Stands in for the system share sheet, and shows the file that the app handed to it. */
export function ShareSheet({ file, hasPreview, onClose }) {
  const dialogRef = useRef(null);
  const [fileUrl, setFileUrl] = useState();

  useEffect(() => {
    const objectUrl = URL.createObjectURL(new Blob([file.bytes], { type: file.mimeType }));
    setFileUrl(objectUrl);
    dialogRef.current.showModal();
    return () => URL.revokeObjectURL(objectUrl);
  }, [file]);

  return (
    <dialog ref={dialogRef} className="dev-tools dev-share-sheet" aria-label="Share sheet" onClose={onClose}>
      <p>On a phone, the system share sheet opens with this file.</p>
      <h2>{file.name}</h2>
      {hasPreview && file.mimeType === 'application/pdf' && fileUrl && <iframe src={fileUrl} title={file.name} />}
      <form method="dialog">
        <a href={fileUrl} download={file.name}>
          Save a copy ({Math.ceil(file.bytes.length / 1024)} KB)
        </a>
        <button>Close</button>
      </form>
    </dialog>
  );
}
