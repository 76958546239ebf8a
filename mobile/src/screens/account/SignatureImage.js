import { Image, View } from 'react-native';
import { Text } from '../../components/index.js';
import { useSignatureImage } from '../../store/index.js';
import { createStyles } from '../../theme/index.js';

/** Shows the stored signature at `signatureUrl` on white, in both colour schemes. */
export function SignatureImage({ signatureUrl, height = 120 }) {
  const styles = useStyles();
  const uri = useSignatureImage(signatureUrl);
  if (uri)
    return (
      <Image
        accessible
        aria-label="Signature"
        source={{ uri }}
        resizeMode="contain"
        style={[styles.image, { height }]}
      />
    );
  return (
    <View style={[styles.placeholder, { height }]}>
      <Text variant="caption" align="center">
        The signature shows once it is downloaded.
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  image: { width: '100%', borderRadius: radii.control, backgroundColor: colors.paper },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
}));
