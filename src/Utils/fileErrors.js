// Android names ENOSPC in the message. iOS joins the error's domain and number into the code.
const DISK_FULL_PATTERN = /ENOSPC|ENSCOCOAERRORDOMAIN640\b|ENSPOSIXERRORDOMAIN28\b/;

/** @param {Error} error A rejection of react-native-fs. */
export function isDiskFullError(error) {
    return DISK_FULL_PATTERN.test(`${error.code} ${error.message}`);
}
