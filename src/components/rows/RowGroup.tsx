import { Children, Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../layout/Card';
import { GroupLabel } from '../layout/GroupLabel';

interface RowGroupProps {
    label?: string;
    children: ReactNode;
}

export const RowGroup = ({ label, children }: RowGroupProps): ReactElement => (
    <>
        {label !== undefined && <GroupLabel>{label}</GroupLabel>}
        <Card kind="rows">
            {Children.toArray(children).map((row, index) => (
                <Fragment key={(row as ReactElement).key}>
                    {index > 0 && <Divider style={styles.divider} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    </>
);

const styles = StyleSheet.create({
    divider: { marginHorizontal: 16, height: 1 },
});
