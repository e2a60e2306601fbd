<resources>
    <string name="shortcut_reports">Reports</string>
    <string name="shortcut_last_workout">Last workout</string>
    <string name="shortcut_steps_today">Steps today</string>
    <string name="shortcut_export">Report export</string>
    <string name="report_sleep">Sleep report</string>
    <string name="figure_sleep">Sleep</string>
    <string name="report_activity">Activity report</string>
    <string name="report_heart">Heart report</string>
    <string name="report_vitals">Vitals report</string>
    <string name="report_nutrition">Nutrition report</string>
    <string name="report_workouts">Workouts report</string>
    <string name="report_body">Body Measurements report</string>
    <string name="report_mobility">Mobility report</string>
    <string name="report_respiration">Respiration report</string>
    <string name="report_medication">Medication report</string>
    <string name="report_cycle">Cycle report</string>
    <string name="report_menopause">Menopause report</string>
    <string name="figure_steps">Steps</string>
    <string name="figure_active_energy">Active energy</string>
    <string name="figure_exercise">Exercise</string>
    <string name="figure_distance">Distance</string>
    <string name="figure_water">Water</string>
    <string name="figure_resting_heart_rate">Resting heart rate</string>
    <string name="figure_weight">Weight</string>
</resources>
