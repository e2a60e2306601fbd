<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Shown by the launcher, and opened by name through the assistant. -->
    <shortcut android:shortcutId="reports" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_reports">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="daykeel://reports"
            android:targetClass="app.daykeel.MainActivity"
            android:targetPackage="app.daykeel" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_reports" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="lastWorkout" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_last_workout">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="daykeel://answer/lastWorkout"
            android:targetClass="app.daykeel.MainActivity"
            android:targetPackage="app.daykeel" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_last_workout" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="stepsToday" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_steps_today">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="daykeel://answer/steps"
            android:targetClass="app.daykeel.MainActivity"
            android:targetPackage="app.daykeel" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_steps_today" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="export" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_export">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="daykeel://export"
            android:targetClass="app.daykeel.MainActivity"
            android:targetPackage="app.daykeel" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/shortcut_export" />
        </capability-binding>
    </shortcut>

    <!-- The assistant replaces {id} with the shortcutId whose name was spoken. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="daykeel://reports/{id}" />
            <parameter android:name="feature" android:key="id" android:required="true" />
        </intent>
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="daykeel://today" />
        </intent>
    </capability>
    <capability android:name="actions.intent.GET_HEALTH_OBSERVATION">
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="daykeel://answer/{id}" />
            <parameter android:name="healthObservation.measuredProperty.name" android:key="id" android:required="true" />
        </intent>
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="daykeel://trends" />
        </intent>
    </capability>

    <shortcut android:shortcutId="sleep">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_sleep" />
        </capability-binding>
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_sleep" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="activity">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_activity" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="heart">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_heart" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="vitals">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_vitals" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="nutrition">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_nutrition" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="workouts">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_workouts" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="body">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_body" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="mobility">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_mobility" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="respiration">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_respiration" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="medication">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_medication" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="cycle">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_cycle" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="menopause">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/report_menopause" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="steps">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_steps" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="activeEnergy">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_active_energy" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="exercise">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_exercise" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="distance">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_distance" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="water">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_water" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="restingHeartRate">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_resting_heart_rate" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="weight">
        <capability-binding android:key="actions.intent.GET_HEALTH_OBSERVATION">
            <parameter-binding android:key="healthObservation.measuredProperty.name" android:value="@string/figure_weight" />
        </capability-binding>
    </shortcut>
</shortcuts>
