import { useEffect } from 'react';

/** `props` holds the open picker's props, and is null while it is closed. */
export function createDatePickerStandIn() {
  const standIn = { props: null, DatePicker };

  function DatePicker(props) {
    useEffect(() => {
      standIn.props = props;
      return () => {
        standIn.props = null;
      };
    });
    return null;
  }

  return standIn;
}
