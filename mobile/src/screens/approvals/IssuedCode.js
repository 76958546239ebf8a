import { View } from 'react-native';
import { Banner } from '../../components/index.js';
import { CodeBoxes } from './CodeBoxes.js';

export function IssuedCode({ code, isMailed, requesterName }) {
  return (
    <>
      <View accessible role="img" aria-label={`Code ${[...code].join(' ')}`}>
        <CodeBoxes code={code} />
      </View>
      {isMailed ? (
        <Banner tone="success" icon="mail" message={`E-mailed to ${requesterName}. You can also read it out.`} />
      ) : (
        <Banner
          tone="attention"
          icon="call"
          message={`It was not e-mailed. Read it to ${requesterName} before you leave this screen.`}
        />
      )}
    </>
  );
}
